import { personalKey } from "../plugins/personal-key";
import { ensureKey } from "./signing";

ensureKey();
console.log(`To sign the APK workflow's builds with it, give the repository these two secrets:

  base64 < "${personalKey.keystore}" | gh secret set ANDROID_KEYSTORE_BASE64
  gh secret set ANDROID_KEYSTORE_PASSWORD < "${personalKey.passwordFile}"
`);
