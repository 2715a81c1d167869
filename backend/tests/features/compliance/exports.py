import csv
import io


def read_csv(client, path, **query):
    text = client.get(path, query_string=query).data.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))
