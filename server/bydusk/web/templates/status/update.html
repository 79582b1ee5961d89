{# The WebSocket message for an open status page. #}
{% from "status/submit_button.html" import submit_button %}
{% include "status/content.html" %}
{% for action in ("reached", "help-called", "reopen") %}
{{ submit_button(action, status) }}
{% endfor %}
