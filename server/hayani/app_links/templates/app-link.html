{% extends "public-page.html" %}
{% block title %}{{ titles[resource_name] }}{% endblock %}
{% block body %}
<main class="invitation">
  {% include "character.svg" %}
  <h1>{{ titles[resource_name] }}</h1>
  <p>{{ description }}</p>
  <a class="button" href="{{ app_url }}">{{ open_label }}</a>
  <small>{{ installation_hint }}</small>
</main>
{% endblock %}
