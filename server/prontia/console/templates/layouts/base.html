{% import "macros/ui.html" as ui with context %}
{% import "macros/fields.html" as fields with context %}
{% import "macros/actions.html" as actions with context %}
{% set common = messages.common %}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title required %}{% endblock %} · Prontia</title>
    <link rel="icon" href="{{ urls.STATIC_PATH }}/favicon.svg">
    {% for name in ["theme", "components", "layout", "forms", "overlays", "paper"] %}
      <link rel="stylesheet" href="{{ urls.STATIC_PATH }}/{{ name }}.css?v={{ version }}">
    {% endfor %}
    <script type="module" src="{{ urls.STATIC_PATH }}/console.js?v={{ version }}"></script>
  </head>
  <body>
    {% set notice = messages.notices.BY_NOTICE.get(request.query_params.get("notice")) %}
    {% if notice and request.method == "GET" %}
      <p class="toast banner success" role="status">{{ ui.icon("check-circle") }}{{ t(notice) }}</p>
    {% endif %}
    {% block body %}{% endblock %}
  </body>
</html>
