// The native settings come from the root app.config.js, which builds the binary.
export default {
  name: "Drumside",
  slug: "drumside",
  scheme: "drumside",
  platforms: ["ios", "android"],
  extra: { apiPort: process.env.API_PORT ?? "3000" },
};
