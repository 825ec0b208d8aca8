{% extends "public-page.html" %}
{% block title %}{{ page_titles[page_name] }}{% endblock %}
{% block body %}
<main>
  <h1>{{ page_titles[page_name] }}</h1>
  <small>{{ version_label }} {{ version }}</small>
  {% block content %}{% endblock %}
  <h2>{{ operator_heading }}</h2>
  <dl>
    {% for field_name, label in operator_labels.items() %}
    <dt>{{ label }}</dt><dd>{{ operator[field_name] }}</dd>
    {% endfor %}
  </dl>
</main>
<nav>
  {% for name, title in page_titles.items() if name != page_name %}
  <a href="{{ name }}?language={{ language }}">{{ title }}</a>
  {% endfor %}
</nav>
{% endblock %}
