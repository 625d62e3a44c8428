const { createAppConfig } = require("./config/createAppConfig");

module.exports = { ...createAppConfig(".", "app.alidade.planner"), platforms: ["ios", "android"] };
