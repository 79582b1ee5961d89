{% extends "base.html" %}
{% from "components.html" import footer, hero %}

{% block body %}
{% call hero(self.title(), severity | default("info")) %}{% block summary required %}{% endblock %}{% endcall %}
<main class="page">
  {% block content required %}{% endblock %}
</main>
{{ footer() }}
{% endblock %}
