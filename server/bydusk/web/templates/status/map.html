{% macro position_marker(circle, class) %}
<circle class="plot-accuracy" cx="{{ circle.x }}" cy="{{ circle.y }}" r="{{ circle.radius }}"/>
<circle class="{{ class }}" cx="{{ circle.x }}" cy="{{ circle.y }}" r="7"/>
{% endmacro %}
<div id="map" data-region>
{% if plot %}
<div class="map">
<svg class="plot" viewBox="0 0 {{ plot.width }} {{ plot.height }}" role="img" aria-label="Map of the start point{{ ', track and last position' if plot.last else '' }}">
<pattern id="plot-grid" x="14" y="{{ plot.height - 12 }}" width="{{ plot.scale_bar_length }}" height="{{ plot.scale_bar_length }}" patternUnits="userSpaceOnUse"><path d="M0 {{ plot.scale_bar_length }}V0h{{ plot.scale_bar_length }}"/></pattern>
<rect width="100%" height="100%" fill="url(#plot-grid)"/>
<polyline class="plot-track" points="{{ plot.track_points }}"/>
<g class="plot-start" transform="translate({{ plot.start.x }} {{ plot.start.y }})"><circle r="13"/><use href="#icon-flag" x="-7" y="-7" width="14" height="14"/></g>
{% if plot.last_precise %}{{ position_marker(plot.last_precise, "plot-last-precise") }}{% endif %}
{% if plot.last %}{{ position_marker(plot.last, "plot-last") }}{% endif %}
<path class="plot-guide" d="M14 {{ plot.height - 17 }}v5h{{ plot.scale_bar_length }}v-5M{{ plot.width - 20 }} 26v-14m-4 4 4-4 4 4"/>
<text x="{{ plot.scale_bar_length + 20 }}" y="{{ plot.height - 10 }}">{{ plot.scale_label }}</text>
<text x="{{ plot.width - 20 }}" y="40" text-anchor="middle">N</text>
</svg>
{% if static_map_url %}
{# A key restricted to this site needs the origin; the path, which holds the token, is not sent. #}
<img src="{{ static_map_url }}" alt="" referrerpolicy="origin">
{% endif %}
</div>
<ul class="map-legend" aria-hidden="true">
<li class="legend-start">Start</li>
{% if plot.last %}<li class="legend-last">Last position</li>{% endif %}
{% if plot.last_precise %}<li class="legend-last-precise">Last precise</li>{% endif %}
</ul>
{% endif %}
</div>
