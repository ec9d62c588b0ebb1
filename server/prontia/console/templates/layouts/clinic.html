{# The layout of a clinic's pages. Each one sets `section` to its path in the navigation. #}
{% extends "layouts/base.html" %}

{% block body %}
  <header class="top-bar">
    <button class="top-bar-item phone-only" popovertarget="navigation" aria-label="{{ t(messages.navigation.MENU) }}">
      {{ ui.icon("menu") }}
    </button>
    <a class="top-bar-item brand desktop-only" href="{{ clinic_path }}/">{{ ui.icon("prontia") }}Prontia</a>
    <a class="top-bar-item clinic-name" href="{{ urls.HOME_PATH }}">
      <span>{{ clinic.name }}</span>{{ ui.icon("chevron-down") if has_other_clinics }}
    </a>
    {% include "layouts/language_menu.html" %}
    <button class="top-bar-item" popovertarget="user-menu" aria-label="{{ t(messages.navigation.MY_ACCOUNT) }}">
      {{ ui.avatar(scope.user_name) }}
    </button>
    <div id="user-menu" class="menu" popover>
      <strong>{{ scope.user_name }}</strong>
      <a class="menu-item" href="{{ urls.PASSWORD_PATH }}">
        {{ ui.icon("lock-outline") }}{{ t(messages.login.CHANGE_PASSWORD) }}
      </a>
      {% call actions.post_form(urls.LOGOUT_PATH) %}
        <button class="menu-item">{{ ui.icon("logout") }}{{ t(messages.login.SIGN_OUT) }}</button>
      {% endcall %}
    </div>
  </header>
  {% include "layouts/navigation.html" %}
  <main>
    {% block main %}
      <div class="content">
        <div class="page-header">
          <div>
            {% block back_link %}{% endblock %}
            <h1>{{ self.title() }}</h1>
            <p class="muted">{% block description %}{% endblock %}</p>
          </div>
          {% block page_actions %}{% endblock %}
        </div>
        {{ fields.error_summary() }}
        {% block content %}{% endblock %}
      </div>
    {% endblock %}
  </main>
{% endblock %}
