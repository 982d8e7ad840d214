<resources>
  <color name="page">#F8F8F8</color>
  <color name="primary">#4C5FD0</color>
  <color name="gradient_start">#4C5FD0</color>
  <color name="gradient_end">#764BA2</color>
</resources>
