# iNaturalist photographs rejected in review. `npm run content:photos` removes them and never downloads them again.
# Each entry has this form:
#
# - { photoId: <number on the contact sheet>, reason: <why it was rejected> }
