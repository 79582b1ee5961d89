{% extends "simple_page.html" %}
{% from "components.html" import icon, icon_row, opt_out_sheet, sheet_link with context %}

{% block title %}You’re {{ traveller_name }}’s safety contact{% endblock %}
{% block summary %}{{ "Thank you. You’ve accepted" if is_newly_accepted else "You’ve already accepted" }}, and we’ll email you if <bdi>{{ traveller_name }}</bdi> picks you for a trip and isn’t back on time.{% endblock %}

{% block content %}
<section class="card">
  <h2>Make sure an alert reaches you</h2>
  <ul class="icon-rows">
    {% call icon_row("mail", "Add us to your contacts") %}Save <strong class="sender-address">{{ sender_address }}</strong>, so an alert doesn’t land in spam.{% endcall %}
    {% call icon_row("bell", "Let it wake you") %}Mark that address as a VIP or priority sender, and allow it through Do Not Disturb.{% endcall %}
  </ul>
</section>

<section class="card">
  <h2>What an alert looks like</h2>
  <figure class="sample">
    <figcaption class="secondary">
      <span class="badge tint-info">Only an example</span>
      <span>From: {{ sender_address }}</span>
      <strong>{{ traveller_name }} is overdue: please try to reach them now</strong>
    </figcaption>
    <p class="sample-headline">{{ traveller_name }} is overdue</p>
    <ol class="steps">
      {% for step in sample_steps %}
      <li>{{ step }}</li>
      {% endfor %}
    </ol>
  </figure>
  <p class="secondary">A real alert links to <strong>{{ public_host }}</strong>. It never asks for a password or money.</p>
</section>

{% if app_url %}
<section class="card">
  <h2>Have the Bydusk app?</h2>
  <p class="secondary">You don’t need it. With it, you can follow <bdi>{{ traveller_name }}</bdi>’s trips there too.</p>
  <a class="button tint-info" href="{{ app_url }}">{{ icon("smartphone") }}Open in the app</a>
</section>
{% endif %}

{{ sheet_link("opt-out", "Stop being a contact", "button button-ghost") }}
{{ opt_out_sheet(traveller_name) }}
{% endblock %}
