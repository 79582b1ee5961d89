{% from "components.html" import notice %}

{# The only part of an action's sheet that a live update replaces; the note field stays. #}
{% macro submit_button(action, status) %}
{% set labels = {"reached": "Yes, end the alert", "help-called": "Yes, tell the others", "reopen": "Yes, alert everyone again"} %}
{% set is_available = action in status.available_actions %}
<div id="{{ action }}-submit" class="stack" data-region>
{% if not is_available %}
{% call notice("info", "status") %}The trip has changed, so this no longer applies. {{ status.headline }}.{% endcall %}
{% endif %}
<button class="button button-{{ 'primary' if action == 'reached' else 'danger' }}"{{ "" if is_available else " disabled" }}>{{ labels[action] }}</button>
</div>
{% endmacro %}
