# shellcheck shell=bash
# The system packages and servers that the checks need. Sourced by .ci/run.

readonly START_TIMEOUT_SECONDS=120
readonly S3_PORT=19300
readonly SEAWEEDFS_DIRECTORY="${XDG_CACHE_HOME:-$HOME/.cache}/lovesprig/seaweedfs"

has_command() { command -v "$1" >/dev/null; }

run_as_root() { if ((EUID == 0)); then "$@"; else sudo "$@"; fi; }

# Repeats a command until it succeeds, for at most START_TIMEOUT_SECONDS.
wait_until() {
  local deadline=$((SECONDS + START_TIMEOUT_SECONDS))
  until "$@"; do
    if ((SECONDS > deadline)); then
      echo "Timed out after $START_TIMEOUT_SECONDS s waiting for: $*" >&2
      return 1
    fi
    sleep 1
  done
}

is_port_open() { (: <"/dev/tcp/127.0.0.1/$1") 2>/dev/null; }

install_system_packages() {
  local packages=()
  [[ -n "${CHROMIUM_PATH:-}" ]] || has_command chromium || packages+=(chromium)
  [[ -n "${DATABASE_URL:-}" ]] || has_command pg_ctlcluster || packages+=(postgresql)
  # The layout tests measure Japanese, Arabic and emoji text.
  local font_package
  for font_package in fonts-noto-cjk fonts-noto-core fonts-noto-color-emoji; do
    dpkg --status "$font_package" &>/dev/null || packages+=("$font_package")
  done
  ((${#packages[@]} > 0)) || return 0
  run_as_root apt-get update
  run_as_root env DEBIAN_FRONTEND=noninteractive apt-get install --yes --no-install-recommends "${packages[@]}"
}

# Starts the local cluster and gives the current user a role, unless DATABASE_URL names a server.
start_postgresql() {
  [[ -z "${DATABASE_URL:-}" ]] || return 0
  if ! pg_isready --quiet; then
    local version cluster_name
    read -r version cluster_name _ < <(pg_lsclusters --no-header)
    run_as_root pg_ctlcluster --skip-systemctl-redirect "$version" "$cluster_name" start
    wait_until pg_isready --quiet
  fi
  psql --dbname=postgres --no-password --command="SELECT 1" &>/dev/null ||
    run_as_root runuser --user postgres -- createuser --superuser "$(id --user --name)"
}

# Starts SeaweedFS on loopback until the script exits, and points the S3 tests at it.
start_s3_store() {
  if [[ ! -x "$SEAWEEDFS_DIRECTORY/bin/weed" ]]; then
    has_command micromamba || {
      echo "micromamba is required to install SeaweedFS for the S3 tests." >&2
      return 1
    }
    micromamba create --yes --quiet --prefix "$SEAWEEDFS_DIRECTORY" --channel conda-forge "seaweedfs>=4.18"
  fi

  export LOVESPRIG_TEST_S3_ENDPOINT="http://127.0.0.1:$S3_PORT"
  # SeaweedFS reads its administrator's credentials from the same variables as the tests.
  export AWS_ACCESS_KEY_ID=lovesprig AWS_SECRET_ACCESS_KEY=lovesprig-test
  unset AWS_SESSION_TOKEN
  s3_data_directory="$(mktemp --directory)"
  "$SEAWEEDFS_DIRECTORY/bin/weed" -logtostderr server -dir="$s3_data_directory" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
    -master.port=19333 -master.telemetry=false -master.volumeSizeLimitMB=64 -master.electionTimeout=1s \
    -volume.port=19380 -volume.max=100 -filer.port=19388 \
    -s3 -s3.port="$S3_PORT" -s3.port.iceberg=0 &>"$s3_data_directory/server.log" &
  s3_process_id=$!
  trap stop_s3_store EXIT
}

wait_for_s3_store() {
  wait_until is_port_open "$S3_PORT" || {
    cat "$s3_data_directory/server.log" >&2
    return 1
  }
}

# SIGKILL avoids a slow shutdown; the data is discarded anyway.
stop_s3_store() {
  { kill -KILL "$s3_process_id" && wait "$s3_process_id"; } 2>/dev/null || true
  rm -rf "$s3_data_directory"
}
