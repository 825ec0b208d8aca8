from hayani.auth.models import Provider
from hayani.auth.providers import apple, google, kakao, naver

CREDENTIAL_VERIFIERS = {
    Provider.KAKAO: kakao.verify_credential,
    Provider.NAVER: naver.verify_credential,
    Provider.GOOGLE: google.verify_credential,
    Provider.APPLE: apple.verify_credential,
}

GRANT_REVOKERS = {
    Provider.KAKAO: kakao.revoke_grant,
    Provider.NAVER: naver.revoke_grant,
    Provider.APPLE: apple.revoke_grant,
}
