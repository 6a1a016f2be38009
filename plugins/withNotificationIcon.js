const { withAndroidResource } = require("./withAndroidResource");

/** Notifee has no config plugin, and its default icon is drawn as a filled shape. */
function withNotificationIcon(config) {
  return withAndroidResource(config, {
    sourcePath: require.resolve("../assets/notification-icon.png"),
    resourcePath: "drawable-xxxhdpi/notification_icon.png",
  });
}

module.exports = withNotificationIcon;
