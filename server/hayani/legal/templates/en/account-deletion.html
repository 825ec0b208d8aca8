{% extends "en/layout.html" %}
{% block content %}
<p class="summary">Deleting your Hayani account is permanent. You can do it in the app, or ask us by email.</p>

<h2>In the app</h2>
<ol>
  <li>Open Settings with the gear at the top of the screen.</li>
  <li>Choose <strong>Delete account</strong> and confirm. It takes effect at once.</li>
</ol>

<h2>Without the app</h2>
<p>Write to <a href="mailto:{{ operator.email }}">{{ operator.email }}</a>, from your account's email address if it has one. Give your nickname or account ID and how you sign in, and say whether your posts and comments should go too. We confirm that the account is yours and delete it within 10 days.</p>

<h2>What is deleted</h2>
<p>Your profile, location, sign-in methods, résumé and the copies sent to clinics, applications, journal, photos, goals, character and study history. A recruiter's postings are closed.</p>

<h2>What stays</h2>
<p>Your posts and comments stay as “deleted user” unless you choose to delete them. Your sign-in provider's identifier and token are kept for up to 7 days, only to disconnect Hayani there. A one-way hash of your account ID is kept, only so that your other phones erase their copies.</p>
{% endblock %}
