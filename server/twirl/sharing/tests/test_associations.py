import json


def test_apple_association_claims_only_share_links(anonymous_client, settings):
    settings.IOS_APP_IDS = ["TEAM.app.twirl.mobile"]

    body = anonymous_client.get("/.well-known/apple-app-site-association").json()

    assert body["applinks"]["details"] == [{"appIDs": ["TEAM.app.twirl.mobile"], "components": [{"/": "/share/*"}]}]


def test_android_association_names_the_apps_package_and_certificate(anonymous_client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]
    package_name = json.loads((settings.BASE_DIR.parent / "app.json").read_text())["expo"]["android"]["package"]

    [statement] = anonymous_client.get("/.well-known/assetlinks.json").json()

    expected = {"namespace": "android_app", "package_name": package_name, "sha256_cert_fingerprints": ["AA:BB"]}
    assert statement["target"] == expected
