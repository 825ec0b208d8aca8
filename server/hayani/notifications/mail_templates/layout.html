<!DOCTYPE html>
<html lang="{{ language }}">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
    </head>
    <body style="margin: 0; padding: 24px 16px; background: #f3f5f6; font: 15px/1.6 sans-serif">
        <div style="max-width: 480px; margin: auto; padding: 28px 24px; border-radius: 16px; background: #ffffff">
            <p style="margin: 0; color: #08796e; font-weight: bold">{{ "하얀이" if language == "ko" else "Hayani" }}</p>
            <h1 style="margin: 8px 0 16px; color: #12201f; font-size: 20px">{{ subject }}</h1>
            {% for paragraph in paragraphs %}
            <p style="margin: 12px 0 0; color: #4a5b5a; white-space: pre-line">{{ paragraph }}</p>
            {% endfor %}
        </div>
    </body>
</html>
