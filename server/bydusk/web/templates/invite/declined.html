{% extends "invite/closed.html" %}

{% block title %}You declined this invite{% endblock %}
{% block summary %}That’s fine. You won’t get alerts about <bdi>{{ traveller_name }}</bdi>.{% endblock %}
