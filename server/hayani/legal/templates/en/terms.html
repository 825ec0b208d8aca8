{% extends "en/layout.html" %}
{% block content %}
<p class="summary">These terms are an agreement between you and {{ operator.name }}. They include the community rules and the location service terms.</p>

<h2>1. The service</h2>
<p>Hayani offers job postings, résumé tools, study material, a journal and a community for people who work in dentistry. We publish job information. We do not employ, place or recommend anyone, and are not a party to any employment contract.</p>

<h2>2. Your account</h2>
<ul>
  <li>You must be at least 14. You sign in with Kakao, Naver, Google or Apple, and may not share or transfer your account.</li>
  <li>You can delete your account at any time in Settings.</li>
  <li>What you write remains yours. You allow us to store it, and to show your posts and comments to other members.</li>
</ul>

<h2>3. Postings and applications</h2>
<ul>
  <li>Only you can start an application, and your résumé goes only to the clinic you apply to.</li>
  <li>A clinic must be verified before it publishes. Its postings must be true, pay at least the minimum wage, and not discriminate by sex, age, appearance, origin or marital status.</li>
  <li>A clinic may use a résumé only for that hire, and may not charge applicants.</li>
  <li>We remove false postings and may revoke a clinic's verification.</li>
</ul>

<h2>4. Community rules</h2>
<p><strong>We have zero tolerance for objectionable content and abusive users.</strong> You may not post:</p>
<ul>
  <li>anything that identifies a patient, or another person's private details;</li>
  <li>abuse, harassment, threats, hate speech or defamation;</li>
  <li>sexual, violent or illegal content;</li>
  <li>spam, advertising, impersonation or material that infringes someone's rights.</li>
</ul>
<p>You can report content and block users in the app. A post with three open reports is hidden until it is reviewed. We act on reports within 24 hours by removing content that breaks these rules, and may suspend its author. To appeal, write to {{ operator.email }}.</p>

<h2>5. Location service terms</h2>
<ul>
  <li><strong>Service.</strong> With your consent, we use your location to show the distance to clinics, to rank postings and to suggest books on skills that nearby postings ask for. It is free and optional. Without it, we use the centre of your region.</li>
  <li><strong>Retention.</strong> We keep only your latest saved location, rounded to about 100 m, for those purposes. We never give it to clinics or other members.</li>
  <li><strong>Records.</strong> Under Article 16 of the Act on the Protection and Use of Location Information, we automatically record when your location was saved and each day on which it was used. The records hold no coordinates and are kept for 6 months.</li>
  <li><strong>Your rights.</strong> You can suspend or withdraw consent at any time in Settings, and ask to see or correct the records. When you withdraw consent or delete your account, the location and its records are erased at once.</li>
  <li><strong>Disputes.</strong> You can claim compensation for harm caused by our breach of that Act, and apply to the Personal Information Dispute Mediation Committee.</li>
</ul>

<h2>6. Study material</h2>
<p>Quizzes, fee tables and policy notes are for reference and are not clinical or legal advice. Check the official notice before you file a claim.</p>

<h2>7. Changes and governing law</h2>
<p>We publish changes to these terms on this page at least 7 days before they apply, or 30 days if they disadvantage you. Korean law governs these terms, and nothing in them limits your statutory rights.</p>
{% endblock %}
