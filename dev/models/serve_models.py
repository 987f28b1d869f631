"""Serves exported models on loopback, with the CORS header that a browser needs."""

import argparse
import os
import subprocess
import sys
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

HOST = "127.0.0.1"


class CorsRequestHandler(SimpleHTTPRequestHandler):
    def end_headers(self) -> None:
        self.send_header("Access-Control-Allow-Origin", "*")
        super().end_headers()

    def log_message(self, *_arguments) -> None:
        """Keeps request logs out of the command's output."""


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8790, help="0 selects a free port")
    parser.add_argument("directory", help="output_directory of export_model.py")
    parser.add_argument(
        "command",
        nargs=argparse.REMAINDER,
        help="runs with CUELIGHT_MODELS_URL set; the server stops when it exits",
    )
    arguments = parser.parse_args()

    handler = partial(CorsRequestHandler, directory=arguments.directory)
    server = ThreadingHTTPServer((HOST, arguments.port), handler)
    address = f"http://{HOST}:{server.server_port}"
    if arguments.command:
        Thread(target=server.serve_forever, daemon=True).start()
        environment = {**os.environ, "CUELIGHT_MODELS_URL": address}
        sys.exit(subprocess.call(arguments.command, env=environment))
    print(f"CUELIGHT_MODELS_URL={address}", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    main()
