<resources>
    <color name="navy">#133E87</color>
</resources>
