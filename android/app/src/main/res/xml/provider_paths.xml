<!-- Overrides the resource of react-native-mail's file provider, which covers the whole file system. -->
<paths>
    <cache-path name="rnmail_cache" path="/" />
</paths>
