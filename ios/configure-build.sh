#!/bin/sh
# Xcode build phase: bundles the ignored local configuration, and hardens a release build.
set -eu

app_directory="$BUILT_PRODUCTS_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

for file_name in GoogleMapsApiKey.txt GoogleService-Info.plist; do
  if [ -f "$SRCROOT/$file_name" ]; then
    cp "$SRCROOT/$file_name" "$app_directory/"
  elif [ "$CONFIGURATION" = Release ]; then
    echo "error: A release build needs ios/$file_name"
    exit 1
  fi
done

if [ "$CONFIGURATION" = Release ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$BUILT_PRODUCTS_DIR/$INFOPLIST_PATH"
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$SRCROOT/GoogleService-Info.plist"
fi
