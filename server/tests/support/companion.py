from uuid import uuid4


def send_ai_message(client, text="Long night.", **fields):
    return client.post("/ai/messages", json={"id": str(uuid4()), "text": text} | fields)


def list_ai_messages(client, **query):
    return client.get("/ai/messages", query_string=query).json["items"]
