<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The primary colours of src/theme/colors.ts. -->
    <color name="brand">#007B8E</color>
    <color name="accent">@color/brand</color>
</resources>
