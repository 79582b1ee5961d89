{% from "components.html" import icon %}

{# Each line is isolated, so that right-to-left text cannot reorder its neighbors. #}
{% macro text_lines(text, elapsed_since=none, now=none) -%}
{% for line in text.splitlines() %}<bdi class="line">{{ line | mark_elapsed_time(elapsed_since, now) }}</bdi> {% endfor %}
{%- endmacro %}

{% macro copy_button(label) -%}
<button class="icon-button script-only" type="button" data-copy aria-label="Copy {{ label }}">{{ icon("copy") }}<span>Copy</span></button>
{%- endmacro %}

{% macro fact_list(facts, now) %}
<dl class="facts">
{% for fact in facts %}
<div class="fact{{ ' fact-copyable' if fact.is_copyable else '' }}">
<dt>{{ fact.label }}</dt>
<dd>{{ text_lines(fact.value, fact.elapsed_since, now) }}{{ copy_button(fact.label) if fact.is_copyable else "" }}</dd>
</div>
{% endfor %}
</dl>
{% endmacro %}

{% macro contact_list(contacts) %}
{% set styles = {"sent": ("check", "success"), "queued": ("clock", "warning"), "failed": ("x", "danger")} %}
<ul class="icon-rows">
{% for contact in contacts %}
{% set icon_name, severity = styles.get(contact.alert_status, ("bell", "info")) %}
<li class="icon-row">
<span class="icon-disc tint-{{ severity }}">{{ icon(icon_name) }}</span>
<div><strong><bdi>{{ contact.contact_name }}</bdi>{{ " (you)" if contact.is_viewer else "" }}</strong><p class="secondary">{{ contact.description }}</p></div>
</li>
{% endfor %}
</ul>
{% endmacro %}

{% macro timeline(events) %}
<ol class="timeline" reversed>
{% for event in events | reverse %}
<li class="event-{{ event.kind }}">
<strong>{{ event.description }}</strong>
<p class="secondary">{{ event.time_label }}</p>
{% if event.note %}<blockquote>{{ text_lines(event.note) }}</blockquote>{% endif %}
</li>
{% endfor %}
</ol>
{% endmacro %}
