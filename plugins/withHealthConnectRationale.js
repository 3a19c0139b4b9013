const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const PRIVACY_PATH = 'privacy';

/** The first action is sent through Android 13, and the second from Android 14. */
function createMethods(privacyUrl) {
  return `
  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthRationale(intent)
    super.onNewIntent(intent)
  }

  private fun redirectHealthRationale(intent: android.content.Intent?) {
    if (intent == null) return
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${privacyUrl}")
    }
  }`;
}

function insertCode(source, tag, anchor, offset, code) {
  const options = { src: source, newSrc: code, tag, anchor, offset, comment: '//' };
  return CodeGenerator.mergeContents(options).contents;
}

/**
 * Health Connect opens the main activity to show the app's privacy policy. That intent has no URL,
 * so React Native would ignore it. This turns it into a link to the privacy screen.
 */
module.exports = function withHealthConnectRationale(config) {
  const methods = createMethods(`${config.scheme}://${PRIVACY_PATH}`);
  return withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    modResults.contents = insertCode(
      modResults.contents,
      'health-rationale-methods',
      /class MainActivity/,
      1,
      methods,
    );
    modResults.contents = insertCode(
      modResults.contents,
      'health-rationale-launch',
      /super\.onCreate\(/,
      0,
      '    redirectHealthRationale(intent)',
    );
    return activityConfig;
  });
};
