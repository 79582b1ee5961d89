{% extends "base.html" %}
{% from "components.html" import footer, hero, icon_row %}

{% block title %}That didn’t work{% endblock %}

{% block body %}
{% call hero("That didn’t work", "neutral") %}{{ message }}{% endcall %}
<main class="page">
  <section class="card">
    <a class="button button-primary" href="{{ page_path }}">Try again</a>
    <ul class="icon-rows">
      {% call icon_row("phone", "Is someone overdue?") %}Don’t wait for this page. Our email has everything that emergency services will ask for.{% endcall %}
    </ul>
  </section>
</main>
{{ footer() }}
{% endblock %}
