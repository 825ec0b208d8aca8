{% extends "app-link.html" %}
{% set app_name = "하얀이" %}
{% set titles = {
  "postings": "공유받은 채용 공고가 있어요",
  "ebooks": "공유받은 전자책이 있어요",
  "posts": "공유받은 글이 있어요",
} %}
{% set description = "치과위생사의 커리어, 공부, 기록을 돕는 하얀이 앱에서 확인해 보세요." %}
{% set open_label = "앱에서 열기" %}
{% set installation_hint = "아직 앱이 없나요? App Store나 Google Play에서 하얀이를 설치한 뒤 이 링크를 다시 열어 주세요." %}
