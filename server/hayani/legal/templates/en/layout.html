{% extends "layout.html" %}
{% set app_name = "Hayani" %}
{% set version_label = "Version" %}
{% set page_titles = {
  "terms": "Terms of service",
  "privacy": "Privacy policy",
  "account-deletion": "Delete your account",
} %}
{% set operator_heading = "Operator and contact" %}
{% set operator_labels = {
  "name": "Operator",
  "address": "Address",
  "phone": "Phone",
  "email": "Email",
  "privacy_officer": "Privacy and location information officer",
  "business_number": "Business registration number",
  "job_board_report_number": "Job information business report number",
} %}
