{% extends "simple_page.html" %}
{% from "components.html" import icon_row, offline_notice %}

{% block title %}{{ traveller_name }} asks you to be their safety contact{% endblock %}
{% block summary %}If <bdi>{{ traveller_name }}</bdi> goes out alone and isn’t back on time, we’ll email you.{% endblock %}

{% block content %}
<form class="card" method="post" action="{{ page.path }}/accept">
  <h2>What it means for you</h2>
  <ul class="icon-rows">
    {% call icon_row("bell", "Most days, nothing") %}The alert only comes if they miss their return time.{% endcall %}
    {% call icon_row("phone", "If they’re late, try to reach them") %}We show you where they went and what to do next.{% endcall %}
    {% call icon_row("shield-check", "No account, no app, no cost") %}You can stop at any time.{% endcall %}
  </ul>
  {{ offline_notice() }}
  <button class="button button-primary">Accept</button>
  <button class="button button-ghost" formaction="{{ page.path }}/decline">Decline</button>
</form>
{% endblock %}
