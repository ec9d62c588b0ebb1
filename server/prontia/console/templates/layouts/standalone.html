{# The layout of the pages outside any clinic. #}
{% extends "layouts/base.html" %}

{% block body %}
  <div class="standalone">
    <header class="top-bar">{% include "layouts/language_menu.html" %}</header>
    <div class="hero">
      <div class="content">
        {{ ui.icon("prontia") }}
        <strong>Prontia</strong>
        <p>{{ t(messages.login.TAGLINE) }}</p>
      </div>
    </div>
    <main class="content">
      <div class="card stack">
        <div>
          <h1>{{ self.title() }}</h1>
          <p class="muted">{% block description %}{% endblock %}</p>
        </div>
        {{ fields.error_summary() }}
        {% block content %}{% endblock %}
      </div>
      <p class="muted centered">{% block footnote %}{% endblock %}</p>
    </main>
  </div>
{% endblock %}
