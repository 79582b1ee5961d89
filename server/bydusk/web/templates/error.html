{% extends "simple_page.html" %}
{% from "components.html" import icon_row, offline_notice %}
{% set severity = "neutral" %}

{% block title %}That didn’t work{% endblock %}
{% block summary %}{{ message }}{% endblock %}

{% block content %}
<section class="card">
  {% if note %}
  <form class="stack" method="post" action="{{ form_path }}">
    {{ offline_notice() }}
    <div class="field">
      <label for="note">Your note</label>
      <textarea id="note" name="note" rows="3" maxlength="{{ MAX_NOTE_LENGTH }}" dir="auto">{{ note }}</textarea>
    </div>
    <button class="button button-primary">Send it again</button>
    <a class="button button-ghost" href="{{ page_path }}">Back to the trip</a>
  </form>
  {% else %}
  <a class="button button-primary" href="{{ page_path }}">Try again</a>
  {% endif %}
  <ul class="icon-rows">
    {% call icon_row("phone", "Is someone overdue?") %}Don’t wait for this page. Our email has the details that emergency services will ask for.{% endcall %}
  </ul>
</section>
{% endblock %}
