<resources>
  <color name="page">#121212</color>
  <color name="primary">#A78BFA</color>
</resources>
