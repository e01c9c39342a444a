#!/usr/bin/env bash
# Lints every Kotlin file, then compiles and tests the files that need only the JVM.
# ktlint, kotlinc and kotlin must be on PATH. The defaults below fit conda-forge and Debian.
set -euo pipefail
cd "$(dirname "$0")/.."

kotlin_home=${KOTLIN_HOME:-${CONDA_PREFIX:?set KOTLIN_HOME or activate a conda environment}/libexec/kotlin}
junit_classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar}
classpath="$kotlin_home/lib/kotlin-test.jar:$kotlin_home/lib/kotlin-test-junit.jar:$junit_classpath"

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

ktlint --relative 'modules/*/android/src/**/*.kt'

mapfile -t jvm_sources < <(
  grep -rLE --include='*.kt' '^import (android|androidx|expo)\.' modules/*/android/src
)
mapfile -t test_classes < <(
  find modules/*/android/src/test -name '*Test.kt' | sed -E 's|.*/java/||; s|\.kt$||; s|/|.|g'
)

# The language and JVM versions are those of React Native's Gradle build.
kotlinc -language-version 2.1 -api-version 2.1 -jvm-target 17 \
  -classpath "$classpath" -d "$output_directory" "${jvm_sources[@]}"
kotlin -classpath "$output_directory:$classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
