{% extends "simple_page.html" %}
{% from "components.html" import offline_notice %}

{% block content %}
{% if can_accept %}
<form class="card" method="post" action="{{ page.path }}/accept">
  <h2>Changed your mind?</h2>
  <p>You can still be <bdi>{{ traveller_name }}</bdi>’s safety contact for future trips.</p>
  {{ offline_notice() }}
  <button class="button tint-info">Accept after all</button>
</form>
{% else %}
<section class="card">
  <h2>Want to be their contact?</h2>
  <p>Ask <bdi>{{ traveller_name }}</bdi> to send you a new invite from the Bydusk app. Otherwise, you can close this page.</p>
</section>
{% endif %}
{% endblock %}
