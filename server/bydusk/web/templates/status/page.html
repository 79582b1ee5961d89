{% extends "base.html" %}
{% from "components.html" import footer, icon, opt_out_sheet, sheet, sheet_link with context %}
{% from "status/submit_button.html" import submit_button %}
{% set name = status.traveller_name %}

{% macro action_sheet(action, title, note_example) %}
{% set explanation = caller() %}
{% call sheet(action, title) %}
{{ explanation }}
<div class="field">
  <label for="{{ action }}-note">Note for the others (optional)</label>
  <textarea id="{{ action }}-note" name="note" rows="3" maxlength="{{ MAX_NOTE_LENGTH }}" dir="auto" aria-describedby="{{ action }}-example">{{ page.note if page.open_action == action else "" }}</textarea>
  <p id="{{ action }}-example" class="secondary">For example: {{ note_example }}</p>
</div>
{{ submit_button(action, status) }}
{% endcall %}
{% endmacro %}

{% block title %}{{ status.headline }}{% endblock %}

{% block body %}
<aside class="connection" aria-label="Connection" data-page-path="{{ page.path }}">
  <div role="status">
    <p class="connection-lost tint-warning">{{ icon("wifi-off") }}<span><strong>Connection lost.</strong> This page may be out of date. Reconnecting…</span></p>
    <p id="announcement" class="visually-hidden"></p>
  </div>
</aside>
<aside class="freshness" aria-label="Updates">
  <p class="connection-live">Page is live</p>
  <a class="no-script-only" href="{{ page.path }}">Refresh</a>
</aside>
{% include "status/content.html" %}
{% call footer() %}
{{ sheet_link("opt-out", "Stop being a contact", "text-link") }}
{% endcall %}

{% call action_sheet("reached", "Is " ~ name ~ " back, or with help?", "where they are, and how you know.") %}
<p>This <strong>ends the alert</strong> for everyone. If you heard from <bdi>{{ name }}</bdi> but they’re still out there alone, leave the alert on.</p>
{% endcall %}
{% call action_sheet("help-called", "Have you called emergency services?", "who you spoke to, and the reference number.") %}
<p><strong>Bydusk doesn’t call anyone for you.</strong> We’ll tell <bdi>{{ name }}</bdi> and the other contacts that you called. The alert stays on.</p>
{% endcall %}
{% call action_sheet("reopen", "Turn the alert back on?", "what you’ve learned since.") %}
<p>Do this if <bdi>{{ name }}</bdi> isn’t back or with help after all. We’ll tell everyone they’re still overdue.</p>
{% endcall %}
{{ opt_out_sheet(name) }}
<script type="module">{{ STATUS_SCRIPT }}</script>
{% endblock %}
