#!/bin/bash
# Xcode's "Bundle React Native code and images" phase.
set -e
cd "$PROJECT_DIR/.."

setting() { "$NODE_BINARY" --import tsx scripts/buildSettings.ts "$1"; }
built_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

version=$(setting version)
build_number=$(setting build-number)
plutil -replace CFBundleShortVersionString -string "$version" "$built_plist"
plutil -replace CFBundleVersion -string "$build_number" "$built_plist"

if [[ "$CONFIGURATION" == *Debug* ]]; then
  # The dev entry, its songs and its covers all come from `npm run dev`, over plain HTTP.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsArbitraryLoads":true}' "$built_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Debug builds load the app from your computer.' "$built_plist"
  export SKIP_BUNDLING=1
else
  setting check-ios
  export ENTRY_FILE="$PWD/index.js" CLI_PATH="$PWD/node_modules/expo/bin/cli" BUNDLE_COMMAND=export:embed
fi

exec node_modules/react-native/scripts/react-native-xcode.sh
