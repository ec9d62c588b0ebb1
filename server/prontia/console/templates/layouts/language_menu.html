{# A page that answers a POST has no URL to return to. #}
{% set current_url = request.url.path ~ ("?" ~ request.url.query if request.url.query else "") %}
{% set return_url = current_url if request.method == "GET" else urls.HOME_PATH %}
<button class="top-bar-item" popovertarget="languages" aria-label="{{ t(messages.navigation.LANGUAGE) }}">
  {{ ui.icon("web") }}<span class="desktop-only">{{ language_names[locale] }}</span>
</button>
<div id="languages" class="menu" popover>
  {% for code, name in language_names.items() %}
    <a class="menu-item" lang="{{ code }}" {{ ui.current(code == locale) }}
       href="{{ urls.CONSOLE_PATH }}/language/{{ code }}?{{ {"next": return_url} | urlencode }}">{{ name }}</a>
  {% endfor %}
</div>
