{% extends "en/layout.html" %}
{% block content %}
<p class="summary">Clinics can't search for you. Only a clinic you apply to sees your résumé, and no other member sees your journal. Hayani has no advertising or tracking.</p>

<h2>1. What we collect and why</h2>
<dl>
  <dt>Account (required)</dt><dd>Your sign-in provider's identifier and token, the name and email address it shares, and your nickname, role, occupation, region and language. Used to run your account and send notices.</dd>
  <dt>Devices (required)</dt><dd>Device model, system version, sign-in times and IP address. Used to keep your account secure and limit abuse.</dd>
  <dt>Résumé and applications</dt><dd>Name, phone, email, experience, education, licence details and skills. Used to rank postings and for the applications you send.</dd>
  <dt>Location (optional)</dt><dd>Your latest saved location, to about 100 m. Used for distances, ranking and book suggestions.</dd>
  <dt>Your activity</dt><dd>Journal entries, photos, goals, quiz answers, saved items, posts, comments, reports and blocks. Used to provide those features.</dd>
  <dt>Clinic verification (recruiters)</dt><dd>Clinic name, address, phone, business registration number and certificate. Used to verify the employer.</dd>
</dl>
<p>A résumé file or note that you submit for auto-fill is read on our own server and deleted when reading ends. We do not keep resident registration numbers, birth dates, or body or family details from it.</p>

<h2>2. Who receives it</h2>
<p>When you apply, with your consent, the clinic named on that screen receives your résumé and contact details to assess you for that posting. You may refuse, in which case you cannot apply to it. Other members see your nickname on posts and comments, never your résumé.</p>
<p>The map is drawn by Google Maps, which receives your IP address and the area shown. We disclose nothing else unless the law requires it, and we never sell your data.</p>

<h2>3. How long we keep it</h2>
<dl>
  <dt>Account and activity</dt><dd>Until you delete your account.</dd>
  <dt>A résumé sent to a clinic</dt><dd>Until you withdraw the application or delete your account, and at most 180 days after the posting closes.</dd>
  <dt>Location</dt><dd>Until you turn it off. Records of its use: 6 months, or until you turn it off.</dd>
  <dt>A signed-in device</dt><dd>Until it is signed out or unused for 60 days.</dd>
  <dt>Provider identifier and token</dt><dd>Up to 7 days after deletion or unlinking, only to disconnect Hayani at the provider.</dd>
  <dt>A one-way hash of a deleted account's ID</dt><dd>Indefinitely, only so that your other phones erase their copies.</dd>
</dl>
<p>Disconnecting Hayani at a provider signs out the devices that used it, and your data stays until you delete your account. If Kakao or Apple tells us that your account there was deleted, and it was your only sign-in method, we delete your Hayani account.</p>
<p>Deletion erases the records and files irrecoverably. Posts and comments stay without an author unless you choose to delete them too.</p>

<h2>4. Your rights</h2>
<p>You can view, correct and delete your data in the app, or write to {{ operator.email }} to ask for access, correction, deletion or a stop to processing. We answer within 10 days. You can also contact the Personal Information Infringement Report Center (118).</p>

<h2>5. Security</h2>
<p>Data is encrypted in transit. Sign-in tokens are kept in your phone's secure storage, and are hashed or encrypted on our server.</p>
{% endblock %}
