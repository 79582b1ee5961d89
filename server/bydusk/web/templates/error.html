{% extends "simple_page.html" %}
{% from "components.html" import icon_row %}
{% set severity = "neutral" %}

{% block title %}That didn’t work{% endblock %}
{% block summary %}{{ message }}{% endblock %}

{% block content %}
<section class="card">
  <a class="button button-primary" href="{{ page_path }}">Try again</a>
  <ul class="icon-rows">
    {% call icon_row("phone", "Is someone overdue?") %}Don’t wait for this page. Our email has the details that emergency services will ask for.{% endcall %}
  </ul>
</section>
{% endblock %}
