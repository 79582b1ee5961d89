{% extends "simple_page.html" %}
{% from "components.html" import notice, offline_notice, sheet, sheet_link with context %}
{% from "trip_components.html" import contact_list, timeline %}

{% set return_label = trip.return_at | format_instant(trip.time_zone) %}
{% set deadline_label = trip.deadline_at | format_instant(trip.time_zone) %}
{% set due_sentence = "Due back " ~ return_label ~ " from " ~ (trip.route_name or trip.start_label) ~ "." %}
{% set is_running = trip.ended_at is none %}
{% set is_unconfirmed = trip.state == "resolved_reached" and not trip.owner_confirmed_at %}

{% if trip.state == "cancelled" %}
  {% set severity, headline, summary = "neutral", "You cancelled this trip", "No alert is set." %}
{% elif is_unconfirmed %}
  {% set actor = events | selectattr("kind", "eq", "reached") | map(attribute="actor") | list | last %}
  {% set severity, headline = "warning", actor ~ " says they reached you" %}
  {% set summary = "That ended the trip, so no alert is set any more. Still out? Start a new trip in the app." %}
{% elif not is_running %}
  {% set severity, headline, summary = "success", "Welcome back", "Your trip has ended, and no alert is set." %}
{% elif trip.state == "overdue" or now >= trip.deadline_at %}
  {% set severity, headline, summary = "danger", "Your trip is overdue", due_sentence %}
{% elif not contacts %}
  {% set severity, headline, summary = "danger", "No one will be alerted", due_sentence %}
{% else %}
  {% set severity, headline = ("warning", "You’re past your return time") if now >= trip.return_at else ("info", "Your alert is set") %}
  {% set summary = due_sentence ~ " If you’re not back, we alert your contacts on " ~ deadline_label ~ "." %}
{% endif %}

{% block title %}{{ headline }}{% endblock %}
{% block summary %}{{ summary }}{% endblock %}

{% block content %}
<section class="card">
  {% if page.error_message %}
  {% call notice("danger", "alert") %}{{ page.error_message }}{% endcall %}
  {% elif is_newly_extended and trip.state == "active" %}
  {% call notice("success", "status") %}Time added. You’re now due back {{ return_label }}.{% endcall %}
  {% endif %}
  {% if is_running and not contacts %}
  {% call notice("danger") %}This trip has no contacts left. Add one in the app, or tell someone your plan.{% endcall %}
  {% endif %}
  {% if was_help_called %}
  {% call notice("warning") %}<strong>A contact called for help.</strong> If you’re safe, tell emergency services, so they can stop searching.{% endcall %}
  {% endif %}
  {% if is_running or is_unconfirmed %}
  <h2>Are you back, <bdi>{{ trip.owner.display_name }}</bdi>?</h2>
  {{ sheet_link("back", "I’m back", "button button-primary") }}
  {% call sheet("back", "End this trip?" if is_running else "Confirm that you’re back?") %}
  {% if is_unconfirmed %}
  <p>After this, your contacts can’t turn the alert back on.</p>
  {% else %}
  <p>This turns off your alert.{{ " We’ll tell everyone we alerted that you’re back." if trip.overdue_at else "" }}</p>
  {% endif %}
  <button class="button button-primary">Yes, I’m back</button>
  {% endcall %}
  {% else %}
  <h2>You can close this page</h2>
  <p>The app catches up the next time your phone is on and has signal.</p>
  {% endif %}
</section>

{% if is_running %}
<form class="card" method="post" action="{{ page.path }}/extend">
  <div>
    <h2>Still out? Add time</h2>
    <p class="secondary">Counted from {{ "now" if now >= trip.return_at else "your return time" }}.{{ " We’ll tell your contacts." if trip.state == "overdue" and contacts else "" }}</p>
  </div>
  {{ offline_notice() }}
  <input type="hidden" name="form_id" value="{{ form_id }}">
  <div class="button-grid">
    {% for minutes, label in extension_labels.items() %}
    <button class="button tint-info" name="extension_min" value="{{ minutes }}">+{{ label }}</button>
    {% endfor %}
  </div>
</form>
{% endif %}

{% if failed_deliveries %}
<section class="card">
  <h2>Not delivered</h2>
  {% for description in failed_deliveries %}
  {% call notice("danger") %}{{ description }}{% endcall %}
  {% endfor %}
  <p class="secondary">Tell them yourself if you can, and check their address in the app.</p>
</section>
{% endif %}

{% if contacts %}
<section class="card">
  <h2>Your contacts</h2>
  {{ contact_list(contacts) }}
</section>
{% endif %}

<section class="card">
  <h2>What has happened</h2>
  {{ timeline(events) }}
</section>
{% endblock %}
