{% extends "invite/closed.html" %}

{% block title %}You’ve opted out{% endblock %}
{% block summary %}You won’t get any more alerts about <bdi>{{ traveller_name }}</bdi>. We’re letting them know, so they can ask someone else.{% endblock %}
