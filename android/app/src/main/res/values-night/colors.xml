<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#66D9E8</color>
</resources>
