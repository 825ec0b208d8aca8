{% extends "app-link.html" %}
{% set app_name = "Hayani" %}
{% set titles = {
  "postings": "A job posting was shared with you",
  "ebooks": "An e-book was shared with you",
  "posts": "A post was shared with you",
} %}
{% set description = "Read it in Hayani, the career, learning and journal app for dental hygienists." %}
{% set open_label = "Open in the app" %}
{% set installation_hint = "No app yet? Install Hayani from the App Store or Google Play, then open this link again." %}
