/* biome-ignore-all lint/suspicious/noUnknownAtRules: Tailwind 3 defines the @tailwind rule. */
@config "./tailwind.config.js";

@tailwind base;
@tailwind components;
@tailwind utilities;
