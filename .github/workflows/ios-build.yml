# This workflow has not been run yet. It has only been checked with actionlint.
name: iOS build

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  build:
    name: Build the app and its extensions unsigned
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5

      # Expo's precompiled modules need Xcode 26.4 or later, and the runner's default can be older.
      - uses: maxim-lobanov/setup-xcode@v1
        with:
          xcode-version: latest-stable

      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm

      - name: Install packages
        run: npm ci

      - name: Test Core
        run: swift test --package-path modules/quietline-native

      - name: Install pods
        working-directory: ios
        run: pod install

      - name: Build
        working-directory: ios
        run: >
          xcodebuild build -quiet
          -workspace Quietline.xcworkspace
          -scheme Quietline
          -configuration Release
          -destination 'generic/platform=iOS'
          CODE_SIGNING_ALLOWED=NO
