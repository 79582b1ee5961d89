{% from "components.html" import card_region, hero, icon, sheet_link with context %}
{% from "trip_components.html" import contact_list, copy_button, fact_list, text_lines, timeline %}
{% set now = status.generated_at %}
{% set is_overdue = status.severity == "danger" %}
{# During a trip the event log is far down the page, so its newest note is repeated at the top. #}
{% set latest_event = status.events[-1] if status.events and not status.ended_at else none %}
{% set fact_length = status.dispatcher_facts | map(attribute="value") | map("length") | sum %}

{% macro position_summary(title, position) %}
<div class="position">
<div class="position-header">
<h2>{{ title }}</h2>
<p class="badge tint-{{ 'warning' if is_overdue else 'info' }}">{{ (now - position.recorded_at) | format_duration | mark_elapsed_time(position.recorded_at, now) }} old</p>
</div>
<p class="coordinates"><span class="line">{{ position.coordinates_label }}</span>{{ copy_button(title) }}</p>
<p class="secondary">{{ position.time_label }}<br>{{ position.description }}</p>
</div>
{% endmacro %}

{% call hero(status.headline | mark_elapsed_time(status.return_at, now), status.severity) %}{{ status.summary }}{% endcall %}
<main class="page" data-generated-at="{{ now.isoformat() }}">
<div class="stack">
{% call card_region("steps") %}
<h2>What to do now</h2>
{% if status.suggested_steps | length == 1 %}
<p>{{ status.suggested_steps[0] | prevent_time_wrapping }}</p>
{% else %}
<ol class="steps">
{% for step in status.suggested_steps %}
<li><p>{{ step | prevent_time_wrapping }}</p></li>
{% endfor %}
</ol>
{% endif %}
{% if "reached" in status.available_actions %}
<div class="button-row">
{{ sheet_link("reached", "I reached them", "button button-primary") }}
{{ sheet_link("help-called", "I called for help", "button tint-danger") }}
</div>
{% elif "reopen" in status.available_actions %}
{{ sheet_link("reopen", "Undo: turn the alert back on", "button tint-danger") }}
{% endif %}
{% endcall %}

{% call card_region("latest-note", latest_event and latest_event.note) %}
<h2>Note from <bdi>{{ latest_event.actor }}</bdi></h2>
<blockquote>{{ text_lines(latest_event.note) }}</blockquote>
{% endcall %}

<section class="card location">
{% include "status/map.html" %}
<div id="positions" data-region{{ "" if plot else " hidden" }}>
{% if status.last_position %}
{{ position_summary("Last position", status.last_position) }}
{% if status.last_precise_position %}
{{ position_summary("Last precise position", status.last_precise_position) }}
{% endif %}
{% elif status.start_point %}
<div class="position">
<h2>No position reported</h2>
<p class="secondary">The phone may have no signal, or location may be off. The map shows the start point, <bdi>{{ status.start_point.label }}</bdi>.</p>
</div>
{% endif %}
</div>
</section>
</div>

<div class="stack dispatcher-column">
{% call card_region("dispatcher", status.dispatcher_facts) %}
<div data-print-size="{{ 'large' if fact_length < 650 else 'medium' if fact_length < 1200 else 'small' }}">
<h2>Read this to the dispatcher</h2>
<p class="secondary">{{ "Call emergency services where the trip is. Start with: “I’m reporting an overdue person who went out alone.”" if is_overdue else "Only if you ever need to call emergency services." }}</p>
</div>
{{ fact_list(status.dispatcher_facts, now) }}
<div class="prompts">
<h3>Also on the call</h3>
<ul>
{% for prompt in status.dispatcher_prompts %}
<li>{{ prompt }}</li>
{% endfor %}
</ul>
</div>
<div class="button-row">
<button class="button tint-info script-only" type="button" data-print>{{ icon("printer") }}Print</button>
{% if status.gpx_path %}
<a class="button tint-info" href="{{ status.gpx_path }}" download>{{ icon("download") }}Track (GPX)</a>
{% endif %}
</div>
{% endcall %}

{% call card_region("photo", status.photo_path) %}
<h2>Clothing and gear at departure</h2>
<a href="{{ status.photo_path }}"><img src="{{ status.photo_path }}" alt="Departure photo from {{ status.traveller_name }}"></a>
{% endcall %}
</div>

<div class="stack">
{% call card_region("contacts") %}
<h2>Contacts for this trip</h2>
{{ contact_list(status.contacts) }}
{% endcall %}

{% call card_region("events", status.events) %}
<h2>What has happened</h2>
{{ timeline(status.events) }}
{% endcall %}

{% call card_region("plan") %}
<h2>The plan</h2>
{{ fact_list(status.plan_facts, now) }}
{% endcall %}
</div>
<p id="generated-at" class="secondary" data-region>Last updated {{ now | format_instant(status.time_zone) }}</p>
</main>
