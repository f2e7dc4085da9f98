<resources>
  <color name="colorAccent">#62C6DA</color>
</resources>
