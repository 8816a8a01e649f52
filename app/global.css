@tailwind base;
@tailwind components;
@tailwind utilities;

/* In a browser, the base styles of Tailwind override `placeholderTextColor`. */
@layer base {
  input::placeholder,
  textarea::placeholder {
    color: var(--tertiary);
  }
}
