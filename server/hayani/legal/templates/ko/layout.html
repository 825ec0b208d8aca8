{% extends "layout.html" %}
{% set app_name = "하얀이" %}
{% set version_label = "버전" %}
{% set page_titles = {
  "terms": "이용약관",
  "privacy": "개인정보 처리방침",
  "account-deletion": "계정 삭제 요청",
} %}
{% set operator_heading = "운영자 정보와 문의처" %}
{% set operator_labels = {
  "name": "상호",
  "address": "주소",
  "phone": "전화",
  "email": "이메일",
  "privacy_officer": "개인정보 보호책임자·위치정보 관리책임자",
  "business_number": "사업자등록번호",
  "job_board_report_number": "직업정보제공사업 신고번호",
} %}
