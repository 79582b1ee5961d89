<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <meta name="robots" content="noindex, nofollow">
  <title>{% block title required %}{% endblock %} · Bydusk</title>
  <link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include 'favicon.svg' %}{% endfilter %}">
  <style>{{ STYLESHEET }}</style>
</head>
<body>
  {% include "icons.html" %}
  {% block body required %}{% endblock %}
  <script type="module">{{ FORMS_SCRIPT }}</script>
</body>
</html>
