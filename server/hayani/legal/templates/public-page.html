<!DOCTYPE html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{% block title %}{% endblock %} · {{ app_name }}</title>
<link rel="icon" href="data:,">
<style>
  :root { color-scheme: light dark; --page: #fff; --card: #f3f5f6; --line: #e3e8ea; --text: #12201f; --muted: #4a5b5a; --brand: #08796e; --tint: #e4f5f1; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0e1514; --card: #182120; --line: #283332; --text: #edf3f2; --muted: #b4c2c0; --brand: #5ccdb8; --tint: #143531; }
  }
  body { max-width: 680px; margin: 0 auto; padding: 12px 20px 48px; background: var(--page); color: var(--text); font: 15px/1.65 Pretendard, system-ui, sans-serif; word-break: keep-all; overflow-wrap: break-word; }
  header, nav { display: flex; flex-wrap: wrap; align-items: center; column-gap: 20px; }
  header { justify-content: space-between; }
  header strong { color: var(--brand); font-size: 19px; }
  header a, nav a { padding: 10px 0; }
  nav { margin-top: 20px; }
  a { color: var(--brand); }
  h1 { margin: 20px 0 0; font-size: 26px; line-height: 1.3; letter-spacing: -0.4px; }
  h2 { margin: 32px 0 8px; font-size: 17px; }
  p, ul, ol { margin: 8px 0; }
  ul, ol { padding-left: 22px; }
  li { margin: 4px 0; }
  small, dd { color: var(--muted); }
  .summary { margin-top: 20px; padding: 14px 16px; border-radius: 12px; background: var(--tint); color: var(--brand); }
  .button { display: block; margin: 24px 0 16px; padding: 14px; border-radius: 14px; background: var(--brand); color: var(--page); font-size: 16px; font-weight: 600; text-align: center; text-decoration: none; }
  .invitation { max-width: 360px; margin: 12vh auto 0; text-align: center; }
  .invitation svg { padding: 22px; border-radius: 50%; background: var(--tint); }
  dl { margin: 12px 0; padding: 0 16px; border-radius: 16px; background: var(--card); }
  dt { padding-top: 12px; font-weight: 600; }
  dd { margin: 0; padding-bottom: 12px; }
  dd + dt { border-top: 1px solid var(--line); }
</style>
</head>
<body>
<header>
  <strong>{{ app_name }}</strong>
  {% if language == "ko" %}
  <a href="?language=en" lang="en">English</a>
  {% else %}
  <a href="?language=ko" lang="ko">한국어</a>
  {% endif %}
</header>
{% block body %}{% endblock %}
</body>
</html>
