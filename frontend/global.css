@tailwind base;
@tailwind components;
@tailwind utilities;

/* The picker takes its size in pixels, which would ignore the browser’s text size. */
select {
  font-size: 1rem !important;
}
