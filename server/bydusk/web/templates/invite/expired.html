{% extends "invite/closed.html" %}

{% block title %}This invite has expired{% endblock %}
{% block summary %}<bdi>{{ traveller_name }}</bdi> asked you to be their safety contact, but an invite only lasts 14 days.{% endblock %}
