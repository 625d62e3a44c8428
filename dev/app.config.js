const { createAppConfig } = require("../config/createAppConfig");

// Its own identifier keeps sample weather and a fake subscription out of a release install.
module.exports = {
  ...createAppConfig("..", "app.alidade.planner.dev"),
  platforms: ["ios", "android", "web"],
};
