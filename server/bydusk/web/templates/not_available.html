{% extends "simple_page.html" %}
{% from "components.html" import icon_row %}

{% block title %}Not available{% endblock %}
{% block summary %}This link has expired, was switched off, or was copied with a part missing.{% endblock %}

{% block content %}
<section class="card">
  <h2>What you can do</h2>
  <ul class="icon-rows">
    {% call icon_row("mail", "Check your newest Bydusk email") %}Trip links stop working 7 days after the trip ends, or as soon as the trip is deleted.{% endcall %}
    {% call icon_row("phone", "Worried about someone?") %}Try to reach them. If you can’t, call emergency services. Don’t wait for this page.{% endcall %}
    {% call icon_row("bell", "Want to stop being a contact?") %}Use the link in your invite email, or ask the person who invited you.{% endcall %}
  </ul>
</section>
{% endblock %}
