{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="#icon-{{ name }}"/></svg>
{%- endmacro %}

{% macro dusk_illustration() %}
<svg class="hero-illustration" viewBox="0 0 1600 130" preserveAspectRatio="xMidYMin slice" aria-hidden="true">
  <circle cx="905" cy="46" r="42" fill="#fff" opacity=".14"/>
  <circle cx="905" cy="46" r="25" fill="#fbbf24"/>
  <path fill="#1d4ed8" d="M0 62l90-30 80 34 110-46 100 48 70-24 90 26 66-10 46-24 36 18 60-34 54 38 38-16 58 28 48-22 54 22 100-44 90 40 80-26 90 30 120-46 120 42v90H0z"/>
  <path fill="#1e40af" d="M0 80l140-24 120 26 150-18 130 18 66-8 62-16 62 22 80-24 80 26 56-12 64 10 130-22 150 24 160-22 150 20v60H0z"/>
  <path fill="#172554" d="M0 92q150-16 300 0t300 0q100-16 200-3t200 1q150-16 300 0t300 0v40H0z"/>
</svg>
{% endmacro %}

{# severity is a StatusSeverity value. The caller's content is the sentence under the headline. #}
{% macro hero(headline, severity="info") %}
<header id="hero" class="hero hero-{{ severity }}" data-region>
  <div class="hero-text">
    <p class="brand">{{ icon("sunset") }}Bydusk</p>
    <h1>{{ headline }}</h1>
    <p class="hero-summary">{{ caller() | prevent_time_wrapping }}</p>
  </div>
  {% if severity == "info" %}{{ dusk_illustration() }}{% endif %}
</header>
{% endmacro %}

{% macro icon_row(icon_name, title) %}
<li class="icon-row">
  <span class="icon-disc">{{ icon(icon_name) }}</span>
  <div><strong>{{ title }}</strong><p class="secondary">{{ caller() }}</p></div>
</li>
{% endmacro %}

{% macro notice(severity, role=none) %}
{% set icon_names = {"info": "info", "success": "circle-check"} %}
<div class="notice tint-{{ severity }}"{{ {"role": role} | xmlattr }}>
  {{ icon(icon_names.get(severity, "triangle-alert")) }}
  <p>{{ caller() }}</p>
</div>
{% endmacro %}

{# A live update replaces each region by its id, so an unused region is rendered empty. #}
{% macro card_region(id, is_visible=true) %}
<section id="{{ id }}" class="card" data-region{{ "" if is_visible else " hidden" }}>
{% if is_visible %}{{ caller() }}{% endif %}
</section>
{% endmacro %}

{# Opens the sheet of `action`: in place with JavaScript, by a page load without. #}
{% macro sheet_link(action, label, class) -%}
<a class="{{ class }}" href="{{ page.path }}?action={{ action }}" data-opens="{{ action }}-sheet">{{ label }}</a>
{%- endmacro %}

{% macro sheet(action, title) %}
{% set is_open = page.open_action == action %}
<dialog id="{{ action }}-sheet" aria-labelledby="{{ action }}-title"{{ " open" if is_open else "" }}>
  <form class="card sheet" method="post" action="{{ page.path }}/{{ action }}">
    <h2 id="{{ action }}-title" tabindex="-1"{{ " autofocus" if is_open else "" }}>{{ title }}</h2>
    {% if is_open and page.error_message %}
    {% call notice("danger", "alert") %}{{ page.error_message }}{% endcall %}
    {% endif %}
    {{ offline_notice() }}
    {{ caller() }}
    <a class="button button-ghost" href="{{ page.path }}" data-closes>Cancel</a>
  </form>
</dialog>
{% endmacro %}

{% macro offline_notice() %}
<div data-offline-notice hidden>
  {% call notice("danger", "alert") %}You’re offline, so this wasn’t sent. Try again when you have a connection.{% endcall %}
</div>
{% endmacro %}

{% macro opt_out_sheet(traveller_name) %}
{% call sheet("opt-out", "Stop being " ~ traveller_name ~ "’s contact?") %}
<p>You won’t hear from us if <bdi>{{ traveller_name }}</bdi> is overdue, even on a trip that has already started. We’ll tell them, so they can ask someone else.</p>
<button class="button button-danger">Yes, stop my alerts</button>
{% endcall %}
{% endmacro %}

{% macro footer() %}
<footer class="footer">
  <p>Bydusk is not an emergency service and never calls anyone. Notices can fail, and a position can be hours old.</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</footer>
{% endmacro %}
